"""Walks the URL configuration, so a new back-office page is tested without being listed."""

import re
from datetime import date
from itertools import product

import pytest
from django.apps import apps
from django.contrib.admindocs.views import extract_views_from_urlpatterns, simplify_regex
from django.contrib.contenttypes.models import ContentType
from django.core.files.base import ContentFile
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.urls import get_resolver

from rakan.accounts.models import Employee
from rakan.accounts.tests.factories import AdminFactory, EmployeeFactory
from rakan.backoffice.imports.registry import IMPORTER_CLASSES_BY_KIND
from rakan.backoffice.pay_run.services import start_pay_run
from rakan.calendar.tests.factories import CompanyEventFactory
from rakan.claims.batches import create_batch
from rakan.claims.models import Claim
from rakan.company.tests.factories import PublicHolidayFactory
from rakan.leave.tests.factories import LeaveBalanceFactory

# Signing out redirects a caller without access to the dashboard, which is itself tested.
PUBLIC_ROUTES = {"/admin/login/", "/admin/logout/", "/admin/forgotten-password/"}
PARAMETER_PATTERN = re.compile(r"<(?:\w+:)?(\w+)>")
WRITE_PATTERN = re.compile(r"\b(INSERT INTO|UPDATE \S+ SET|DELETE FROM)\b")
MAX_RECORD_COUNT = 4


def list_routes():
    views = extract_views_from_urlpatterns(get_resolver().url_patterns)
    routes = {simplify_regex(regex).replace("\\", "") for _, regex, _, _ in views}
    return sorted(route for route in routes if route.startswith("/admin/"))


def list_record_ids(model):
    record_ids = list(model.objects.values_list("pk", flat=True)[:MAX_RECORD_COUNT])
    assert record_ids, f"Create a {model.__name__} in the parameter_values fixture"
    return record_ids


def list_paths(route, parameter_values):
    """Fill the parameters of `route`. `object_id` takes ids of the model that the route names."""
    value_lists = [
        parameter_values[name]
        if name != "object_id" or route.startswith("/admin/r/")
        else list_record_ids(apps.get_model(*route.split("/")[2:4]))
        for name in PARAMETER_PATTERN.findall(route)
    ]
    template = PARAMETER_PATTERN.sub("{}", route)
    return [template.format(*values) for values in product(*value_lists)]


@pytest.fixture
def parameter_values(company):
    CompanyEventFactory()
    PublicHolidayFactory()
    balance = LeaveBalanceFactory()
    export = ContentFile(b"Staff ID,Gross,Net\n1,100,100", name="payroll.csv")
    batch = create_batch(actor=AdminFactory(), candidates=Claim.objects.all())
    return {
        "app_label": ["accounts"],
        "batch_id": [batch.id],
        "claim_id": list_record_ids(Claim),
        "content_type_id": [ContentType.objects.get_for_model(Employee).id],
        "employee_id": [balance.employee_id],
        "file_format": ["csv"],
        "file_id": [company.files["receipt"].id],
        "kind": list(IMPORTER_CLASSES_BY_KIND),
        "leave_type_id": [balance.leave_type_id],
        "object_id": [balance.employee_id],
        "pay_run_id": [start_pay_run(period=date(2027, 3, 1), title="", file=export).id],
        "url": ["unknown"],
        "year": [balance.year],
    }


@pytest.mark.parametrize(
    "attributes",
    [None, {"role": "employee"}, {"role": "manager"}, {"role": "admin", "is_active": False}],
    ids=["anonymous", "employee", "manager", "deactivated_admin"],
)
def test_every_page_redirects_a_non_admin_to_sign_in(client, parameter_values, attributes):
    if attributes:
        employee = EmployeeFactory(**attributes)
        client.force_login(employee, backend="django.contrib.auth.backends.ModelBackend")
    paths = [
        list_paths(route, parameter_values)[0]
        for route in list_routes()
        if route not in PUBLIC_ROUTES
    ]

    unguarded_requests = [
        (method, path)
        for method, path in product(["GET", "POST"], paths)
        if not client.generic(method, path).get("Location", "").startswith("/admin/login/")
    ]

    assert "/admin/pay-run/" in paths
    assert unguarded_requests == []


def test_no_get_request_writes(parameter_values, backoffice_client):
    paths = [path for route in list_routes() for path in list_paths(route, parameter_values)]

    writes = []
    for path in paths:
        with CaptureQueriesContext(connection) as queries:
            backoffice_client.get(path)
        writes += [(path, query["sql"]) for query in queries if WRITE_PATTERN.search(query["sql"])]

    assert writes == []
