from uuid import uuid4

import factory

from rakan.accounts.tests.factories import EmployeeFactory
from rakan.notifications.models import Notification, NotificationKind
from rakan.realtime.targets import TargetType


class NotificationFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Notification

    employee = factory.SubFactory(EmployeeFactory)
    kind = NotificationKind.APPROVAL
    title = "Claim approved"
    body = "Daniel Tan approved your claim."
    target_type = TargetType.CLAIM
    target_id = factory.LazyFunction(uuid4)
