from datetime import timedelta

from tests.helpers import START_TIME, get_body

READINGS = {"startOdometerKm": 48210, "endOdometerKm": 48262}


def get_instant(hour):
    """Return the instant `hour` hours into the day after START_TIME, Tuesday 2027-01-12."""
    return START_TIME.replace(hour=0) + timedelta(days=1, hours=hour)


def build_request_body(start_hour=9, end_hour=11, **overrides):
    return {
        "startAt": get_instant(start_hour).isoformat(),
        "endAt": get_instant(end_hour).isoformat(),
        "destination": "石桥镇",
        "passengers": 3,
        "purpose": "安全生产检查",
    } | overrides


async def post_action(client, request, action, body=None):
    return await client.post(f"/vehicle-requests/{request['id']}/{action}", json=body)


async def get_request(client, request):
    return get_body(await client.get(f"/vehicle-requests/{request['id']}"))


async def list_request_ids(client, **params):
    return [item["id"] for item in get_body(await client.get("/vehicle-requests", params=params))["items"]]
