from dev.demo.people import DemoCompany


def seed_handbook(company: DemoCompany) -> None:
    pass
