from dataclasses import dataclass
from datetime import date

from django.db import models
from django.utils import dateformat, translation


class Locale(models.TextChoices):
    EN = "en", "English"
    MS = "ms", "Bahasa Melayu"
    ZH = "zh", "中文"


DJANGO_LANGUAGES: dict[str, str] = {Locale.EN: "en-gb", Locale.MS: "ms", Locale.ZH: "zh-hans"}


@dataclass(frozen=True, kw_only=True)
class LocalizedText:
    """One text in every supported language, so that a missing translation is a type error."""

    en: str
    ms: str
    zh: str

    def get_text(self, locale: str) -> str:
        text: str = getattr(self, locale)
        return text

    def format(self, **values: object) -> "LocalizedText":
        """Fill each language's `{placeholders}`. A LocalizedText value supplies that language."""

        def format_locale(locale: str) -> str:
            return self.get_text(locale).format_map(
                {
                    name: value.get_text(locale) if isinstance(value, LocalizedText) else value
                    for name, value in values.items()
                }
            )

        return LocalizedText(en=format_locale("en"), ms=format_locale("ms"), zh=format_locale("zh"))


def localize_date(value: date, *, patterns: LocalizedText | None = None) -> LocalizedText:
    """Format `value` with Django date `patterns`; by default as `3 Mar`, `3 Mac` and `3月3日`."""
    patterns = patterns or LocalizedText(en="j M", ms="j F", zh="n月j日")

    def format_locale(locale: str) -> str:
        with translation.override(DJANGO_LANGUAGES[locale]):
            return dateformat.format(value, patterns.get_text(locale))

    return LocalizedText(en=format_locale("en"), ms=format_locale("ms"), zh=format_locale("zh"))
