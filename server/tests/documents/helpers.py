from io import BytesIO

from PIL import Image
from pypdf import PdfWriter

from tests.directory.helpers import post_handover
from tests.helpers import get_body, list_notifications


def create_pdf(*, page_count=1, user_password=None, algorithm="AES-256"):
    writer = PdfWriter()
    for _ in range(page_count):
        writer.add_blank_page(595, 842)
    if user_password is not None:
        writer.encrypt(user_password, "owner-password", algorithm=algorithm)
    stream = BytesIO()
    writer.write(stream)
    return stream.getvalue()


def create_image(image_format, *, mode="L", **save_options):
    stream = BytesIO()
    Image.radial_gradient("L").convert(mode).save(stream, image_format, **save_options)
    return stream.getvalue()


PDF_CONTENT = create_pdf()
PDF_FILE = ("通知.pdf", PDF_CONTENT)


def _build_form(recipient_clients, file, fields):
    recipient_ids = [client.person_id for client in recipient_clients]
    data = {"title": "关于春节值班的通知", "mode": "sign", "recipientIds": recipient_ids} | fields
    return {"data": data, "files": {"file": file} if file else None}


async def post_document(sender_client, recipient_clients, *, file=PDF_FILE, **fields):
    return await sender_client.post("/documents", **_build_form(recipient_clients, file, fields))


async def put_draft(sender_client, document_id, recipient_clients=(), *, file=PDF_FILE, **fields):
    return await sender_client.put(f"/documents/{document_id}/draft", **_build_form(recipient_clients, file, fields))


async def create_routing(sender_client, recipient_clients, **fields):
    """Send a document, in sign mode unless `fields` says otherwise."""
    return get_body(await post_document(sender_client, recipient_clients, **fields))


async def post_step_action(client, step, action, **body):
    return await client.post(f"/route-steps/{step['id']}/{action}", json=body)


async def post_document_action(client, document, action, **body):
    return await client.post(f"/documents/{document['id']}/{action}", json=body)


async def put_delegation(client, delegate_client, *, start_date="2027-01-11", end_date="2027-01-13"):
    body = {"delegateId": delegate_client.person_id, "startDate": start_date, "endDate": end_date}
    return await client.put("/delegation", json=body)


async def hand_over_post(admin_client, predecessor_client, successor_client):
    get_body(await post_handover(admin_client, predecessor_client.person, successorId=successor_client.person_id))


async def get_document(client, document):
    return get_body(await client.get(f"/documents/{document['id']}"))


async def get_access_statuses(client, document):
    """Return the status codes of the document, its file and its slip, as a set."""
    return {(await client.get(f"/documents/{document['id']}{path}")).status_code for path in ("", "/file", "/slip")}


async def list_tab(client, tab, **params):
    return get_body(await client.get("/documents", params={"tab": tab, **params}))["items"]


async def list_tab_ids(client, tab, **params):
    return [document["id"] for document in await list_tab(client, tab, **params)]


async def list_notification_kinds(client):
    return sorted(item["kind"] for item in await list_notifications(client))


def get_step_states(document):
    return [step["state"] for step in document["steps"]]


def list_stored_files(settings):
    return [path for path in settings.files_directory.rglob("*") if path.is_file()]
