from rakan.backoffice.imports.importer import Importer
from rakan.backoffice.imports.kinds.employees import EmployeeImporter
from rakan.backoffice.imports.kinds.holidays import HolidayImporter
from rakan.backoffice.imports.kinds.leave_balances import LeaveBalanceImporter
from rakan.backoffice.imports.kinds.shifts import ShiftImporter
from rakan.backoffice.imports.kinds.sites import SiteImporter
from rakan.backoffice.pay_run.importer import PayslipImporter

# In the order in which a new company imports them.
IMPORTER_CLASSES: list[type[Importer]] = [
    SiteImporter,
    EmployeeImporter,
    HolidayImporter,
    ShiftImporter,
    LeaveBalanceImporter,
    PayslipImporter,
]
IMPORTER_CLASSES_BY_KIND = {
    importer_class.kind: importer_class for importer_class in IMPORTER_CLASSES
}
