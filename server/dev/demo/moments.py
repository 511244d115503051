import random
from dataclasses import dataclass, field
from datetime import timedelta

from django.utils import timezone

from dev.demo.illustrations import draw_photo
from dev.demo.people import DemoCompany
from rakan.media.models import FilePurpose, MediaFile
from rakan.media.services import store_file
from rakan.moments.models import Comment, Like, Post, PostPhoto


@dataclass(frozen=True)
class DemoPost:
    age: timedelta
    login: str
    text: str
    like_count: int
    scenes: list[str] = field(default_factory=list)
    comments: list[tuple[str, str]] = field(default_factory=list)  # (author's login, text)


POSTS = [
    DemoPost(
        timedelta(minutes=25), "faizal", "Stock count done a day early. Thank you, night crew! 💪",
        14, ["shelves", "kuih"],
        [("rahim", "Excellent work, all of you."), ("kumar", "The kuih helped 😄"),
         ("grace", "And the figures match to the sen. Finance is very happy.")],
    ),
    DemoPost(
        timedelta(hours=5), "hafiz", "Pemandangan dari pejabat petang tadi. Berbaloi balik lambat.",
        21, ["skyline"], [("syafiqah", "Cantiknya! Tingkat berapa ni?"), ("hafiz", "Pantri tingkat 12")],
    ),
    DemoPost(
        timedelta(days=1, hours=2), "joanne",
        "Please welcome Irfan, who joins the Seremban branch this week. He is looking for a "
        "badminton partner and the best nasi lemak in town.",
        18, comments=[("irfan", "Thank you, everyone!"), ("kelvin", "Wednesdays at 20:00. Bring a racket.")],
    ),
    DemoPost(
        timedelta(days=3), "xinyi", "谢谢大家的生日惊喜！班兰蛋糕太好吃了 🎂",
        26, ["cake", "kuih", "hills"], [("shanti", "Happy birthday, Xin Yi!")],
    ),
    DemoPost(
        timedelta(days=9), "aina", "Team building at Port Dickson. Warehouse won the tug of war again.",
        31, ["beach", "hills", "kuih", "beach", "cake", "skyline"],
        [("daniel", "Sales demands a rematch."), ("azlan", "Bila-bila masa, bos 😎")],
    ),
]  # fmt: skip


def seed_post(company: DemoCompany, demo_post: DemoPost, generator: random.Random) -> None:
    post = Post.objects.create(
        author=company.employees[demo_post.login],
        text=demo_post.text,
        like_count=demo_post.like_count,
        comment_count=len(demo_post.comments),
        created_at=timezone.now() - demo_post.age,
    )
    for index, scene in enumerate(demo_post.scenes):
        content = draw_photo(scene, seed=generator.randrange(100))
        file = store_file(uploader=post.author, file=content)
        PostPhoto.objects.create(post=post, file=file, index=index)
    likers = generator.sample(list(company.employees.values()), demo_post.like_count)
    Like.objects.bulk_create(
        Like(post=post, employee=liker, created_at=post.created_at + timedelta(seconds=30 * index))
        for index, liker in enumerate(likers, start=1)
    )
    Comment.objects.bulk_create(
        Comment(
            post=post,
            author=company.employees[login],
            text=text,
            created_at=post.created_at + timedelta(minutes=6 * index),
        )
        for index, (login, text) in enumerate(demo_post.comments, start=1)
    )


def seed_moments(company: DemoCompany) -> None:
    generator = random.Random(1)
    for demo_post in POSTS:
        seed_post(company, demo_post, generator)
    MediaFile.objects.filter(post_photos__isnull=False).update(purpose=FilePurpose.MOMENT)
