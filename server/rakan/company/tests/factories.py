from datetime import date

import factory

from rakan.company.models import ClaimCategory, PublicHoliday, Site


class SiteFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Site

    name = factory.Sequence(lambda index: f"Site {index}")
    lat = 3.1106
    lng = 101.6654


class PublicHolidayFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = PublicHoliday

    date = date(2027, 8, 31)
    name_en = factory.Sequence(lambda index: f"Holiday {index}")


class ClaimCategoryFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = ClaimCategory

    name_en = factory.Sequence(lambda index: f"Category {index}")
