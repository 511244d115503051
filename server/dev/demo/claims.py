from dev.demo.people import DemoCompany


def seed_claims(company: DemoCompany) -> None:
    pass
