"""Calls to the leave endpoints. In March 2027 the 22nd is a Monday."""


def create_application(leave_type, start, end=None, **fields):
    return {"leaveTypeId": str(leave_type.id), "start": start, "end": end or start, **fields}


def post_application(client, leave_type, start, end=None, **fields):
    return client.post("/leave-requests", create_application(leave_type, start, end, **fields))


def get_preview(client, leave_type, start, end=None, **fields):
    query = create_application(leave_type, start, end, **fields)
    return client.get("/leave-requests/preview", query)


def post_action(client, request_id, action, **body):
    return client.post(f"/leave-requests/{request_id}/{action}", body)


def fetch_balance(client, leave_type, year=2027):
    balances = client.get("/leave-balances", {"year": year}).json()
    return next(balance for balance in balances if balance["leaveTypeId"] == str(leave_type.id))


def fetch_usage(client, leave_type, year=2027):
    """Return (taken, pending, remaining)."""
    balance = fetch_balance(client, leave_type, year)
    return balance["taken"], balance["pending"], balance["remaining"]


def get_refusal(response):
    return response.status_code, response.json()["code"]
