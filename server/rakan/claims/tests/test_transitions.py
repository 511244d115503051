import pytest
from django.db import IntegrityError

from rakan.accounts.tests.factories import AdminFactory, ManagerFactory
from rakan.claims.models import Claim
from rakan.claims.tests.factories import ClaimFactory

STATUSES = ("draft", "submitted", "approved", "rejected", "reimbursed")
HIDDEN = (404, 404, 404, 404, 404)
FORBIDDEN = (404, 403, 403, 403, 403)
OWNER_FORBIDDEN = (403, 403, 403, 403, 403)
DECIDABLE = (404, 200, 409, 409, 409)

# The response code for each of STATUSES.
OWNER_CODES = {
    "read": (200, 200, 200, 200, 200),
    "update": (200, 409, 409, 409, 409),
    "delete": (204, 409, 409, 409, 409),
    "submit": (200, 409, 409, 409, 409),
    "copy": (409, 409, 409, 201, 409),
    "approve": OWNER_FORBIDDEN,
    "reject": OWNER_FORBIDDEN,
    "reimburse": OWNER_FORBIDDEN,
}
MANAGER_CODES = {
    **dict.fromkeys(OWNER_CODES, FORBIDDEN),
    "read": (404, 200, 200, 200, 200),
    "approve": DECIDABLE,
    "reject": DECIDABLE,
}
CODES_BY_ROLE = {
    "owner": OWNER_CODES,
    "owner_who_is_admin": {**OWNER_CODES, "reimburse": (409, 409, 200, 409, 409)},
    "manager": MANAGER_CODES,
    "admin": {**MANAGER_CODES, "reimburse": (404, 409, 200, 409, 409)},
    "colleague": dict.fromkeys(OWNER_CODES, HIDDEN),
    "other_manager": dict.fromkeys(OWNER_CODES, HIDDEN),
    "anonymous": dict.fromkeys(OWNER_CODES, (401, 401, 401, 401, 401)),
}
STATUS_AFTER_SUCCESS = {
    "delete": None,
    "submit": "submitted",
    "approve": "approved",
    "reject": "rejected",
    "reimburse": "reimbursed",
}


def send_action(client, claim, action):
    path = f"/claims/{claim.id}"
    method = {"read": client.get, "update": client.patch, "delete": client.delete}.get(action)
    return method(path) if method else client.post(f"{path}/{action}", {"note": "A note"})


@pytest.mark.parametrize("action", OWNER_CODES)
@pytest.mark.parametrize("role", CODES_BY_ROLE)
def test_every_status_action_and_role(
    create_client, anonymous_client, employee, colleague, manager, hr_admin, role, action
):
    owner = AdminFactory(manager=manager) if role == "owner_who_is_admin" else employee
    actors = {
        "manager": manager,
        "admin": hr_admin,
        "colleague": colleague,
        "other_manager": ManagerFactory(),
    }
    client = anonymous_client if role == "anonymous" else create_client(actors.get(role, owner))

    for status, expected_code in zip(STATUSES, CODES_BY_ROLE[role][action], strict=True):
        claim = ClaimFactory(employee=owner, status=status)

        response = send_action(client, claim, action)

        stored_status = Claim.objects.filter(id=claim.id).values_list("status", flat=True).first()
        expected_status = (
            STATUS_AFTER_SUCCESS.get(action, status) if expected_code < 300 else status
        )
        assert (response.status_code, stored_status) == (expected_code, expected_status), status


@pytest.mark.parametrize(
    ("role", "expected_actions"),
    [
        ("employee", {"draft": "edit", "rejected": "copy"}),
        ("manager", {"submitted": "decide"}),
        ("hr_admin", {"submitted": "decide", "approved": "reimburse"}),
    ],
)
def test_claim_offers_only_the_viewers_next_action(
    request, create_client, employee, role, expected_actions
):
    client = create_client(request.getfixturevalue(role))
    claims = {status: ClaimFactory(employee=employee, status=status) for status in STATUSES}

    actions = {
        status: client.get(f"/claims/{claim.id}").json().get("availableAction")
        for status, claim in claims.items()
    }

    assert {status: action for status, action in actions.items() if action} == expected_actions


def test_history_names_who_took_each_step(
    create_client, owner_client, manager, hr_admin, expense_body
):
    path = f"/claims/{owner_client.post('/claims', expense_body).json()['id']}"
    owner_client.post(f"{path}/submit")
    create_client(manager).post(f"{path}/approve", {"note": "Thanks."})
    create_client(hr_admin).post(f"{path}/reimburse", {"note": "MBB-0315"})

    history = owner_client.get(path).json()["history"]

    assert [(change["status"], change["byName"], change["note"]) for change in history] == [
        ("draft", "Nur Aisyah Rahman", ""),
        ("submitted", "Nur Aisyah Rahman", ""),
        ("approved", "Daniel Tan", "Thanks."),
        ("reimbursed", "Aina Yusof", "MBB-0315"),
    ]


@pytest.mark.parametrize("body", [{}, {"note": ""}, {"note": " \n\t"}, {"note": "\u3000"}])
def test_rejection_needs_a_note(create_client, employee, manager, body):
    claim = ClaimFactory(employee=employee)

    response = create_client(manager).post(f"/claims/{claim.id}/reject", body)

    assert (response.status_code, response.json()["fields"]) == (400, {"note": ["required"]})


def test_claim_moves_to_the_owners_new_manager(create_client, employee, manager):
    claim = ClaimFactory(employee=employee)
    employee.manager = ManagerFactory()
    employee.save()

    assert create_client(manager).post(f"/claims/{claim.id}/approve").status_code == 404
    assert create_client(employee.manager).post(f"/claims/{claim.id}/approve").status_code == 200


def test_deactivated_employees_approved_claim_stays_payable(create_client, hr_admin):
    claim = ClaimFactory(status="approved", employee__is_active=False)

    assert create_client(hr_admin).post(f"/claims/{claim.id}/reimburse").status_code == 200


@pytest.mark.parametrize("status", ["reimbursed", "rejected"])
def test_database_refuses_a_second_payment_or_decision(hr_admin, status):
    claim = ClaimFactory(status="reimbursed")

    with pytest.raises(IntegrityError):
        claim.history.create(status=status, by=hr_admin)
