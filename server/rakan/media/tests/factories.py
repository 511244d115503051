import factory

from rakan.accounts.tests.factories import EmployeeFactory
from rakan.media.models import FileKind, MediaFile


class MediaFileFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = MediaFile

    uploader = factory.SubFactory(EmployeeFactory)
    kind = FileKind.PHOTO
    name = "photo.jpg"
    content_type = "image/jpeg"
    size_bytes = 1000
    sha256 = factory.Sequence(lambda index: f"{index:064x}")
    width = 100
    height = 100
    content = factory.django.ImageField()
    thumbnail = factory.django.ImageField()
