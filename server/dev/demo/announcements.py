from dev.demo.people import DemoCompany


def seed_announcements(company: DemoCompany) -> None:
    pass
