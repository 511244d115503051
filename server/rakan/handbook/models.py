from django.db import models
from django.utils import timezone

from rakan.core.models import Record
from rakan.media.models import MediaFile

MAX_BODY_LENGTH = 200_000


class Document(Record):
    title = models.CharField(max_length=120)
    category = models.CharField(max_length=60)
    body_md = models.TextField("text", max_length=MAX_BODY_LENGTH, blank=True)
    file = models.ForeignKey(
        MediaFile, models.PROTECT, null=True, editable=False, related_name="pdf_documents"
    )
    images = models.ManyToManyField(MediaFile, related_name="markdown_documents", editable=False)
    # The words of the body or the PDF without markup, for search.
    plain_text = models.TextField(editable=False)
    version = models.PositiveIntegerField(default=1, editable=False)
    updated_at = models.DateTimeField("updated on", default=timezone.now, editable=False)

    class Meta:
        verbose_name = "handbook document"
        ordering = ("category", "title")
        constraints = (
            models.CheckConstraint(
                condition=models.Q(body_md="", file__isnull=False)
                | (~models.Q(body_md="") & models.Q(file__isnull=True)),
                name="document_has_body_or_file",
            ),
        )

    def __str__(self) -> str:
        return self.title
