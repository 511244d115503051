"""The names that Malaysian workplaces use, keyed by the `holidays` package's English names.

The translations are model-labelled.
"""

import re

from rakan.core.localization import LocalizedText

# Package name: (English, Malay, Chinese)
HOLIDAY_NAMES = {
    "Additional holiday": ("Special holiday", "Cuti Peristiwa", "特别假期"),
    "Anniversary of the Installation of the Sultan of Terengganu": (
        "Sultan of Terengganu's Installation Day",
        "Ulang Tahun Pertabalan Sultan Terengganu",
        "登嘉楼苏丹登基纪念日",
    ),
    "Beginning of Ramadan": ("Awal Ramadan", "Awal Ramadan", "斋戒月首日"),
    "Birthday of HM Yang di-Pertuan Agong": (
        "Agong's Birthday",
        "Hari Keputeraan Agong",
        "国家元首华诞",
    ),
    "Chinese New Year": ("Chinese New Year", "Tahun Baharu Cina", "农历新年"),
    "Christmas Day": ("Christmas Day", "Hari Krismas", "圣诞节"),
    "Christmas Eve": ("Christmas Eve", "Malam Krismas", "圣诞前夕"),
    "Day of Arafah": ("Hari Arafah", "Hari Arafah", "阿拉法日"),
    "Dayak Festival Day": ("Hari Gawai", "Hari Gawai Dayak", "达雅节"),
    "Declaration of Independence Day": (
        "Declaration of Independence Day",
        "Hari Pengisytiharan Tarikh Kemerdekaan",
        "宣布独立纪念日",
    ),
    "Diwali": ("Deepavali", "Hari Deepavali", "屠妖节"),
    "Eid al-Adha": ("Hari Raya Haji", "Hari Raya Haji", "哈芝节"),
    "Eid al-Fitr": ("Hari Raya Aidilfitri", "Hari Raya Aidilfitri", "开斋节"),
    "Federal Territory Day": ("Federal Territory Day", "Hari Wilayah Persekutuan", "联邦直辖区日"),
    "George Town Heritage Day": (
        "George Town Heritage Day",
        "Hari Warisan Dunia George Town",
        "乔治市入遗纪念日",
    ),
    "Good Friday": ("Good Friday", "Good Friday", "耶稣受难日"),
    "Islamic New Year": ("Awal Muharram", "Awal Muharam", "回历新年"),
    "Isra' and Mi'raj": ("Israk and Mikraj", "Israk dan Mikraj", "夜行登霄日"),
    "Labor Day": ("Labour Day", "Hari Pekerja", "劳动节"),
    "Malaysia Day": ("Malaysia Day", "Hari Malaysia", "马来西亚日"),
    "National Day": ("National Day", "Hari Kebangsaan", "国庆日"),
    "New Year's Day": ("New Year's Day", "Tahun Baharu", "元旦"),
    "Nuzul Al-Quran Day": ("Nuzul Al-Quran", "Hari Nuzul Al-Quran", "可兰经降世日"),
    "Pesta Kaamatan": ("Pesta Kaamatan", "Pesta Kaamatan", "丰收节"),
    "Prophet Muhammad's Birthday": ("Prophet Muhammad's Birthday", "Maulidur Rasul", "先知诞辰"),
    "Sarawak Independence Day": ("Sarawak Day", "Hari Sarawak", "砂拉越日"),
    "Thaipusam": ("Thaipusam", "Hari Thaipusam", "大宝森节"),
    "The Sultan of Johor Hol": (
        "Hari Hol Sultan Iskandar",
        "Hari Hol Almarhum Sultan Iskandar",
        "柔佛已故苏丹忌日",
    ),
    "The Sultan of Pahang Hol": ("Hari Hol Pahang", "Hari Hol Sultan Pahang", "彭亨已故苏丹忌日"),
    "Vesak Day": ("Wesak Day", "Hari Wesak", "卫塞节"),
}

# The package's "Birthday of the <key>": (English, Malay, Chinese)
RULER_NAMES = {
    "Governor of Malacca": ("Melaka Governor", "Yang di-Pertua Negeri Melaka", "马六甲州元首"),
    "Governor of Penang": ("Penang Governor", "Yang di-Pertua Negeri Pulau Pinang", "槟州元首"),
    "Governor of Sabah": ("Sabah Governor", "Yang di-Pertua Negeri Sabah", "沙巴州元首"),
    "Governor of Sarawak": ("Sarawak Governor", "Yang di-Pertua Negeri Sarawak", "砂拉越州元首"),
    "Raja of Perlis": ("Raja of Perlis", "Raja Perlis", "玻璃市拉惹"),
    "Sultan of Johor": ("Sultan of Johor", "Sultan Johor", "柔佛苏丹"),
    "Sultan of Kedah": ("Sultan of Kedah", "Sultan Kedah", "吉打苏丹"),
    "Sultan of Kelantan": ("Sultan of Kelantan", "Sultan Kelantan", "吉兰丹苏丹"),
    "Sultan of Negeri Sembilan": (
        "Yang di-Pertuan Besar",
        "Yang di-Pertuan Besar Negeri Sembilan",
        "森美兰最高统治者",
    ),
    "Sultan of Pahang": ("Sultan of Pahang", "Sultan Pahang", "彭亨苏丹"),
    "Sultan of Perak": ("Sultan of Perak", "Sultan Perak", "霹雳苏丹"),
    "Sultan of Selangor": ("Sultan of Selangor", "Sultan Selangor", "雪兰莪苏丹"),
    "Sultan of Terengganu": ("Sultan of Terengganu", "Sultan Terengganu", "登嘉楼苏丹"),
}
RULER_BIRTHDAY = LocalizedText(en="{name}'s Birthday", ms="Hari Keputeraan {name}", zh="{name}华诞")

# A label in the package's parentheses. Other labels, such as "estimated", are dropped.
LABEL_PATTERNS = {
    "Second Day": LocalizedText(en="{name} (day 2)", ms="{name} (hari kedua)", zh="{name}第二天"),
    "Third Day": LocalizedText(en="{name} (day 3)", ms="{name} (hari ketiga)", zh="{name}第三天"),
    "additional holiday": LocalizedText(
        en="{name} (extra day)", ms="{name} (cuti tambahan)", zh="{name}额外假期"
    ),
    "observed": LocalizedText(en="In lieu of {name}", ms="Cuti gantian {name}", zh="{name}补假"),
}


def translate_base_name(base_name: str) -> LocalizedText:
    ruler = re.sub("^Birthday of [Tt]he ", "", base_name)
    en, ms, zh = RULER_NAMES.get(ruler) or HOLIDAY_NAMES.get(base_name) or (base_name,) * 3
    names = LocalizedText(en=en, ms=ms, zh=zh)
    return RULER_BIRTHDAY.format(name=names) if ruler in RULER_NAMES else names


def translate_holiday_name(package_name: str) -> LocalizedText:
    """An unknown holiday keeps the package's English name in every language."""
    base_name, _, labels = package_name.partition(" (")
    names = translate_base_name(base_name)
    for label, pattern in LABEL_PATTERNS.items():
        if label in labels:
            names = pattern.format(name=names)
    return names
