from tests.helpers import get_body


async def list_person_names(client):
    return [person["name"] for person in get_body(await client.get("/directory"))["people"]]


async def list_department_names(client):
    return [department["name"] for department in get_body(await client.get("/directory"))["departments"]]


async def list_member_names(client, department):
    people = get_body(await client.get("/directory"))["people"]
    return [person["name"] for person in people if person["departmentId"] == str(department.id)]


async def post_handover(admin_client, predecessor, **fields):
    return await admin_client.post(f"/people/{predecessor.id}/handover", json={"transferPhone": False} | fields)
