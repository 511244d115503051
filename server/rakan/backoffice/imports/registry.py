from rakan.backoffice.imports.importer import Importer
from rakan.backoffice.imports.kinds.employees import EmployeeImporter
from rakan.backoffice.imports.kinds.sites import SiteImporter

# In the order in which a new company imports them.
IMPORTER_CLASSES: list[type[Importer]] = [
    SiteImporter,
    EmployeeImporter,
]
IMPORTER_CLASSES_BY_KIND = {
    importer_class.kind: importer_class for importer_class in IMPORTER_CLASSES
}
