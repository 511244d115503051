from dev.demo.people import DemoCompany


def seed_calendar(company: DemoCompany) -> None:
    pass
