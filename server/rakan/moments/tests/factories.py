import factory

from rakan.accounts.tests.factories import EmployeeFactory
from rakan.moments.models import Post


class PostFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Post

    author = factory.SubFactory(EmployeeFactory)
    text = factory.Sequence(lambda index: f"Post {index}")
