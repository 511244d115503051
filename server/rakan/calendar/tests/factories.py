from datetime import date

import factory

from rakan.calendar.models import CompanyEvent


class CompanyEventFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = CompanyEvent

    title = factory.Sequence(lambda index: f"Event {index}")
    date = date(2027, 3, 19)
