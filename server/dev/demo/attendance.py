from dev.demo.people import DemoCompany


def seed_attendance(company: DemoCompany) -> None:
    pass
