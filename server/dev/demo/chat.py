from dev.demo.people import DemoCompany


def seed_chat(company: DemoCompany) -> None:
    pass
