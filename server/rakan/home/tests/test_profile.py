import pytest

from rakan.accounts.models import Employee
from rakan.media.models import FileKind
from rakan.media.tests.factories import MediaFileFactory


@pytest.fixture
def employee_client(create_client, employee):
    return create_client(employee)


def test_profile_has_the_work_details(employee_client):
    profile = employee_client.get("/me").json()

    assert (profile["name"], profile["dept"]) == ("Nur Aisyah Rahman", "Sales")
    assert (profile["manager"]["name"], profile["siteName"]) == ("Daniel Tan", None)


def test_patch_cannot_change_what_hr_maintains(employee_client, employee, colleague):
    stored_values = Employee.objects.values().get(id=employee.id)

    response = employee_client.patch(
        "/me",
        {
            "role": "admin",
            "managerId": str(colleague.id),
            "manager": str(colleague.id),
            "dept": "Finance",
            "email": "other@example.com",
            "name": "Other",
            "employeeNumber": "X1",
            "active": False,
            "mustChangePassword": True,
        },
    )

    assert response.status_code == 200
    assert Employee.objects.values().get(id=employee.id) == stored_values


@pytest.mark.parametrize("field_name", ["phone", "emergencyContactPhone"])
@pytest.mark.parametrize(
    ("text", "expected_number"),
    [
        ("012-345 6789", "+60123456789"),
        ("03-2161 2345", "+60321612345"),
        ("+65 9123 4567", "+6591234567"),
        ("６０１２３４５６７８９", "+60123456789"),
    ],
)
def test_phone_number_is_stored_as_e164(employee_client, field_name, text, expected_number):
    employee_client.patch("/me", {field_name: text})

    assert employee_client.get("/me").json()[field_name] == expected_number


def test_phone_number_is_formatted_for_display(employee_client):
    profile = employee_client.patch("/me", {"phone": "0123456789"}).json()

    assert profile["formattedPhone"] == "+60 12-345 6789"
    assert profile["formattedEmergencyContactPhone"] == ""


def test_each_invalid_phone_number_is_reported_and_nothing_is_saved(employee_client):
    response = employee_client.patch(
        "/me", {"preferredName": "Aisyah", "phone": "12345", "emergencyContactPhone": "mother"}
    )

    assert response.json()["fields"] == {
        "phone": ["invalid_phone"],
        "emergencyContactPhone": ["invalid_phone"],
    }
    assert employee_client.get("/me").json()["preferredName"] == ""


@pytest.mark.parametrize("field_name", ["phone", "emergencyContactName", "emergencyContactPhone"])
def test_contact_detail_can_be_cleared(employee_client, field_name):
    employee_client.patch("/me", {field_name: "0123456789"})

    assert employee_client.patch("/me", {field_name: ""}).json()[field_name] == ""


def test_preferences_are_saved(employee_client):
    employee_client.patch("/me", {"locale": "ms", "theme": "dark", "biometricEnabled": True})

    profile = employee_client.get("/me").json()
    assert (profile["locale"], profile["theme"], profile["biometricEnabled"]) == (
        "ms",
        "dark",
        True,
    )


def test_profile_photo_is_visible_to_colleagues(
    employee_client, create_client, employee, colleague
):
    photo = MediaFileFactory(uploader=employee)

    assert employee_client.patch("/me", {"photoUrl": photo.url}).json()["photoUrl"] == photo.url
    assert create_client(colleague).get(photo.url).status_code == 200


def test_removed_profile_photo_is_no_longer_served(
    employee_client, create_client, employee, colleague
):
    photo = MediaFileFactory(uploader=employee)
    employee_client.patch("/me", {"photoUrl": photo.url})

    assert employee_client.patch("/me", {"photoUrl": None}).json()["photoUrl"] is None
    assert create_client(colleague).get(photo.url).status_code == 404


def test_profile_photo_must_be_an_own_upload(employee_client, colleague):
    response = employee_client.patch("/me", {"photoUrl": MediaFileFactory(uploader=colleague).url})

    assert response.json()["fields"] == {"photoUrl": ["file_not_found"]}


def test_profile_photo_cannot_be_a_pdf(employee_client, employee):
    pdf = MediaFileFactory(uploader=employee, kind=FileKind.PDF)

    response = employee_client.patch("/me", {"photoUrl": pdf.url})

    assert response.json()["fields"] == {"photoUrl": ["file_type_not_allowed"]}
