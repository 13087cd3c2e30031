"""Sends routing actions and staff changes through HTTP, and records what the invariants are checked against."""

from dataclasses import dataclass
from uuid import uuid4

from tests.documents.helpers import (
    hand_over_post,
    post_document,
    post_document_action,
    post_step_action,
    put_delegation,
    put_draft,
)
from tests.helpers import PersonClient, deactivate_person, get_body

STEP_ACTION_PATHS = {
    "markRead": "read",
    "approve": "approve",
    "return": "return",
    "transfer": "transfer",
    "addSigner": "add-signer",
    "reassign": "reassign",
    "dismiss": "dismiss",
}
SUBMISSION_ID_FIELDS = {"editDraft": "id", "resubmit": "previousDocumentId"}

# An allowed action can still fail for its target person or its timing.
EXPECTED_ERROR_CODES = {"duplicate_task", "sender_cannot_sign", "reminder_rate_limited"}


@dataclass(frozen=True)
class AllowedAction:
    name: str
    client: PersonClient
    # The document as `client` received it.
    document: dict


class RoutingDriver:
    def __init__(self, create_client, admin_client, staff_clients):
        self.create_client = create_client
        self.admin_client = admin_client
        # A deactivated person is replaced by a new one, so every index always refers to an active person.
        self.staff_clients = staff_clients
        self.signature_counts_by_document_id = {}

    def get_active_clients(self):
        return [*self.staff_clients, self.admin_client]

    async def list_allowed_actions(self, document_id):
        clients = self.get_active_clients()
        return [action for client in clients for action in await list_client_actions(client, document_id)]

    async def can_anyone_act(self, step, action_name):
        # The assignee is asked first, which usually saves the other requests.
        for client in sorted(self.get_active_clients(), key=lambda client: client.person.id != step.person_id):
            if any(action.name == action_name for action in await list_client_actions(client, step.document_id)):
                return True
        return False

    async def send_document(self, sender_client, recipient_clients, **fields):
        document = get_body(await post_document(sender_client, recipient_clients, **fields))
        self.signature_counts_by_document_id[document["id"]] = len(recipient_clients) if fields["mode"] == "sign" else 0

    async def save_draft(self, sender_client, recipient_clients):
        draft = get_body(await put_draft(sender_client, uuid4(), recipient_clients))
        self.signature_counts_by_document_id[draft["id"]] = 0

    async def take_action(self, action, target_client):
        if action.name in STEP_ACTION_PATHS:
            await self._take_step_action(action, target_client)
        elif action.name in SUBMISSION_ID_FIELDS:
            source_id = action.document["id"]
            fields = {SUBMISSION_ID_FIELDS[action.name]: source_id, "fileSourceId": source_id, "file": None}
            await self.send_document(action.client, [target_client], mode="sign", **fields)
        else:
            person_ids = [target_client.person_id]
            check_response(
                await post_document_action(action.client, action.document, action.name, personIds=person_ids)
            )

    async def set_delegation(self, client, delegate_client):
        get_body(await put_delegation(client, delegate_client))

    async def deactivate_person(self, client, successor_client=None):
        await deactivate_person(self.admin_client, client.person)
        self.staff_clients[self.staff_clients.index(client)] = await self.create_client()
        if successor_client:
            await self.hand_over_post(client, successor_client)

    async def hand_over_post(self, predecessor_client, successor_client):
        await hand_over_post(self.admin_client, predecessor_client, successor_client)

    async def _take_step_action(self, action, target_client):
        document = action.document
        if action.name in ("reassign", "dismiss"):
            step = next(step for step in document["steps"] if step["needsReassignment"])
        else:
            step = next(step for step in document["steps"] if step["id"] == document["actionableStepId"])
        body = {"personId": target_client.person_id, "comment": action.client.person.name}
        response = await post_step_action(action.client, step, STEP_ACTION_PATHS[action.name], **body)
        check_response(response)
        if action.name == "addSigner" and response.is_success and response.json()["steps"] != document["steps"]:
            self.signature_counts_by_document_id[document["id"]] += 1


async def list_client_actions(client, document_id):
    response = await client.get(f"/documents/{document_id}")
    if response.status_code == 404:
        return []
    document = get_body(response)
    names = [name for name in document["allowedActions"] if name != "exportSlip"]
    if "reassign" in names and document["mode"] == "read":
        names.append("dismiss")
    return [AllowedAction(name, client, document) for name in names]


def check_response(response):
    assert response.is_success or response.json()["code"] in EXPECTED_ERROR_CODES, f"{response.url}: {response.text}"
