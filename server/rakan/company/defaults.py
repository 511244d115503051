from rakan.company.models import ClaimCategory, ClaimCategoryIcon, CompanySettings

DEFAULT_CLAIM_CATEGORIES = [
    ("Meals", "Makan", "餐费", ClaimCategoryIcon.MEALS),
    ("Travel", "Perjalanan", "交通费", ClaimCategoryIcon.TRAVEL),
    ("Tolls and parking", "Tol dan letak kereta", "过路费与停车费", ClaimCategoryIcon.TOLLS),
    ("Accommodation", "Penginapan", "住宿费", ClaimCategoryIcon.ACCOMMODATION),
    ("Supplies", "Bekalan", "用品", ClaimCategoryIcon.SUPPLIES),
    ("Medical", "Perubatan", "医药费", ClaimCategoryIcon.MEDICAL),
    ("Entertainment", "Keraian", "应酬费", ClaimCategoryIcon.ENTERTAINMENT),
    ("Other", "Lain-lain", "其他", ClaimCategoryIcon.OTHER),
]


def create_default_records(**kwargs: object) -> None:
    """Give a new installation its settings row and claim categories; runs after each migration."""
    if CompanySettings.objects.exists():
        return
    CompanySettings.objects.create()
    ClaimCategory.objects.bulk_create(
        ClaimCategory(name_en=name_en, name_ms=name_ms, name_zh=name_zh, icon=icon, position=index)
        for index, (name_en, name_ms, name_zh, icon) in enumerate(DEFAULT_CLAIM_CATEGORIES)
    )
