UNFOLD = {"SITE_TITLE": "Rakan", "SITE_HEADER": "Rakan"}
