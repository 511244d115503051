from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models
from django.db.models.functions import Lower
from simple_history.models import HistoricalRecords

from rakan.core.models import Record, TranslatedName


class CompanySettings(models.Model):
    """The single row of settings that HR edits."""

    id = models.PositiveSmallIntegerField(primary_key=True, default=1, editable=False)
    name = models.CharField("company name", max_length=120, blank=True)
    mileage_rate_minor_units = models.PositiveIntegerField("mileage rate", default=60)
    history = HistoricalRecords()

    class Meta:
        verbose_name = verbose_name_plural = "company settings"
        constraints = (
            models.CheckConstraint(condition=models.Q(id=1), name="single_settings_row"),
        )

    def __str__(self) -> str:
        return self.name or "Company settings"


class State(models.TextChoices):
    """Malaysian states and federal territories, by ISO 3166-2 code."""

    JOHOR = "01", "Johor"
    KEDAH = "02", "Kedah"
    KELANTAN = "03", "Kelantan"
    MELAKA = "04", "Melaka"
    NEGERI_SEMBILAN = "05", "Negeri Sembilan"
    PAHANG = "06", "Pahang"
    PULAU_PINANG = "07", "Pulau Pinang"
    PERAK = "08", "Perak"
    PERLIS = "09", "Perlis"
    SELANGOR = "10", "Selangor"
    TERENGGANU = "11", "Terengganu"
    SABAH = "12", "Sabah"
    SARAWAK = "13", "Sarawak"
    KUALA_LUMPUR = "14", "Kuala Lumpur"
    LABUAN = "15", "Labuan"
    PUTRAJAYA = "16", "Putrajaya"


class Site(Record):
    name = models.CharField(max_length=100)
    lat = models.FloatField("latitude", validators=[MinValueValidator(-90), MaxValueValidator(90)])
    lng = models.FloatField(
        "longitude", validators=[MinValueValidator(-180), MaxValueValidator(180)]
    )
    radius_m = models.PositiveIntegerField(
        "radius in metres", default=200, validators=[MinValueValidator(1)]
    )
    state = models.CharField(max_length=2, choices=State, blank=True)
    history = HistoricalRecords()

    class Meta:
        ordering = ("name",)
        constraints = (
            models.UniqueConstraint(
                Lower("name"),
                name="unique_site_name",
                violation_error_message="A site with this name already exists.",
            ),
        )

    def __str__(self) -> str:
        return self.name


class PublicHoliday(Record, TranslatedName):
    date = models.DateField(db_index=True)
    sites = models.ManyToManyField(
        Site, blank=True, related_name="holidays", help_text="Leave empty for all sites."
    )

    class Meta:
        ordering = ("date",)
        constraints = (
            models.UniqueConstraint(fields=("date", "name_en"), name="unique_holiday_name_on_date"),
        )


class ClaimCategoryIcon(models.TextChoices):
    MEALS = "meals"
    TRAVEL = "travel"
    TOLLS = "tolls"
    ACCOMMODATION = "accommodation"
    SUPPLIES = "supplies"
    MEDICAL = "medical"
    ENTERTAINMENT = "entertainment"
    OTHER = "other"


class ClaimCategory(Record, TranslatedName):
    icon = models.CharField(
        max_length=20, choices=ClaimCategoryIcon, default=ClaimCategoryIcon.OTHER
    )
    position = models.PositiveSmallIntegerField(default=0)
    is_active = models.BooleanField("offered to staff", default=True)

    class Meta:
        ordering = ("position", "name_en")
        verbose_name_plural = "claim categories"
