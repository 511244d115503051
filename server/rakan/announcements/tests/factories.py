import factory

from rakan.accounts.tests.factories import AdminFactory
from rakan.announcements.models import Announcement
from rakan.media.markdown import convert_to_plain_text


class AnnouncementFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Announcement

    title = factory.Sequence(lambda index: f"Announcement {index}")
    body_md = "The office closes at **15:00** on Friday."
    excerpt = factory.LazyAttribute(lambda record: convert_to_plain_text(record.body_md))
    author = factory.SubFactory(AdminFactory)
