from dev.demo.people import DemoCompany


def seed_leave(company: DemoCompany) -> None:
    pass
