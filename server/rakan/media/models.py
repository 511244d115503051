from django.db import models

from rakan.accounts.models import Employee
from rakan.core.models import Record


class FileKind(models.TextChoices):
    PHOTO = "photo"
    GIF = "gif"
    PDF = "pdf"
    OTHER = "other"


class FilePurpose(models.TextChoices):
    """The kind of parent record, which decides who may read the file."""

    UNATTACHED = "unattached"
    PROFILE_PHOTO = "profile_photo"
    RECEIPT = "receipt"
    LEAVE_ATTACHMENT = "leave_attachment"
    PAYSLIP = "payslip"
    ANNOUNCEMENT = "announcement"
    HANDBOOK = "handbook"
    CHAT = "chat"
    MOMENT = "moment"


class MediaFile(Record):
    """A stored file. Parent records refer to it by foreign key or many-to-many field."""

    uploader = models.ForeignKey(Employee, models.PROTECT, related_name="uploaded_files")
    purpose = models.CharField(max_length=20, choices=FilePurpose, default=FilePurpose.UNATTACHED)
    kind = models.CharField(max_length=5, choices=FileKind)
    name = models.CharField(max_length=255)
    content_type = models.CharField(max_length=100)
    size_bytes = models.PositiveIntegerField()
    sha256 = models.CharField(max_length=64, db_index=True)
    width = models.PositiveIntegerField(null=True)
    height = models.PositiveIntegerField(null=True)
    content = models.FileField(upload_to="files/%Y/%m")
    thumbnail = models.FileField(upload_to="thumbnails/%Y/%m", blank=True)

    def __str__(self) -> str:
        return self.name

    @property
    def url(self) -> str:
        return f"/media/{self.id}"

    @property
    def thumbnail_url(self) -> str | None:
        return f"{self.url}/thumbnail" if self.thumbnail else None

    @property
    def backoffice_url(self) -> str:
        return f"/admin{self.url}"

    @property
    def backoffice_thumbnail_url(self) -> str | None:
        return f"/admin{self.thumbnail_url}" if self.thumbnail else None
