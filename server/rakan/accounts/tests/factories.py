import factory

from rakan.accounts.models import Employee, Role

PASSWORD = "correct-horse-42"


class EmployeeFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Employee

    employee_number = factory.Sequence(lambda index: f"T{index:05}")
    email = factory.Sequence(lambda index: f"employee{index}@example.com")
    name = factory.Sequence(lambda index: f"Employee {index}")
    dept = "Sales"
    password = factory.django.Password(PASSWORD)


class ManagerFactory(EmployeeFactory):
    role = Role.MANAGER


class AdminFactory(EmployeeFactory):
    role = Role.ADMIN
    dept = "HR"
