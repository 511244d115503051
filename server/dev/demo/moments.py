from dev.demo.people import DemoCompany


def seed_moments(company: DemoCompany) -> None:
    pass
