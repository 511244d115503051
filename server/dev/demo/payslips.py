from dev.demo.people import DemoCompany


def seed_payslips(company: DemoCompany) -> None:
    pass
