import uuid

from django.db import models
from django.utils import timezone

from rakan.core.localization import LocalizedText


class Record(models.Model):
    """A row that the API exposes: a UUID, which a client may supply, and a creation time."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    created_at = models.DateTimeField(default=timezone.now, editable=False)

    class Meta:
        abstract = True


def localize_name(name_en: str, name_ms: str, name_zh: str) -> LocalizedText:
    return LocalizedText(en=name_en, ms=name_ms or name_en, zh=name_zh or name_en)


class TranslatedName(models.Model):
    """A name that HR enters in three languages. A blank translation falls back to English."""

    name_en = models.CharField("name in English", max_length=100)
    name_ms = models.CharField("name in Malay", max_length=100, blank=True)
    name_zh = models.CharField("name in Chinese", max_length=100, blank=True)

    class Meta:
        abstract = True

    def __str__(self) -> str:
        return self.name_en

    @property
    def names(self) -> LocalizedText:
        return localize_name(self.name_en, self.name_ms, self.name_zh)
