"""Sends routing actions and staff changes through HTTP, and records what the invariants are checked against."""

from collections import Counter
from dataclasses import dataclass
from uuid import uuid4

from tests.documents.helpers import (
    deactivate_person,
    hand_over_post,
    post_document,
    post_document_action,
    post_step_action,
    put_delegation,
    put_draft,
)
from tests.helpers import PersonClient, get_body

STEP_ACTION_PATHS = {
    "markRead": "read",
    "approve": "approve",
    "return": "return",
    "transfer": "transfer",
    "addSigner": "add-signer",
    "reassign": "reassign",
}
DOCUMENT_ACTIONS = ("forward", "remind", "withdraw")
ROUTING_ACTIONS = (*STEP_ACTION_PATHS, *DOCUMENT_ACTIONS, "resubmit", "editDraft")

# An allowed action can still fail for its target person or its timing.
EXPECTED_ERROR_CODES = {"duplicate_task", "sender_cannot_sign", "reminder_rate_limited", "self_delegation"}


@dataclass(frozen=True)
class DocumentView:
    """A document as one active person sees it."""

    client: PersonClient
    document: dict


class RoutingDriver:
    def __init__(self, create_client, admin_client, staff_clients):
        self.create_client = create_client
        self.admin_client = admin_client
        # A deactivated person is replaced by a new one, so every index always refers to an active person.
        self.staff_clients = staff_clients
        self.views = []
        self.signature_counts_by_document_id = {}
        self.action_counts = Counter()

    async def refresh_views(self):
        self.views = []
        for document_id in self.signature_counts_by_document_id:
            for client in [*self.staff_clients, self.admin_client]:
                response = await client.get(f"/documents/{document_id}")
                if response.status_code != 404:
                    self.views.append(DocumentView(client, get_body(response)))

    def get_views_allowing(self, action):
        return [view for view in self.views if action in view.document["allowedActions"]]

    async def send_document(self, sender_client, recipient_clients, **fields):
        document = get_body(await post_document(sender_client, recipient_clients, **fields))
        self.signature_counts_by_document_id[document["id"]] = len(recipient_clients) if fields["mode"] == "sign" else 0

    async def save_draft(self, sender_client, recipient_clients):
        draft = get_body(await put_draft(sender_client, uuid4(), recipient_clients))
        self.signature_counts_by_document_id[draft["id"]] = 0

    async def take_action(self, action, view, target_client):
        client, document = view.client, view.document
        if action in STEP_ACTION_PATHS:
            await self._take_step_action(action, view, target_client)
        elif action in DOCUMENT_ACTIONS:
            response = await post_document_action(client, document, action, personIds=[target_client.person_id])
            self._record_response(action, response)
        else:
            id_field = "id" if action == "editDraft" else "previousDocumentId"
            fields = {id_field: document["id"], "fileSourceId": document["id"], "file": None, "mode": "sign"}
            await self.send_document(client, [target_client], **fields)
            self.action_counts[action] += 1

    async def set_delegation(self, client, delegate_client):
        self._record_response("delegate", await put_delegation(client, delegate_client))

    async def deactivate_person(self, client, successor_client=None):
        await deactivate_person(self.admin_client, client)
        self.staff_clients[self.staff_clients.index(client)] = await self.create_client()
        self.action_counts["deactivate"] += 1
        if successor_client:
            await self.hand_over_post(client, successor_client)

    async def hand_over_post(self, predecessor_client, successor_client):
        await hand_over_post(self.admin_client, predecessor_client, successor_client)
        self.action_counts["handover"] += 1

    async def _take_step_action(self, action, view, target_client):
        document = view.document
        if action == "reassign":
            step = next(step for step in document["steps"] if step["needsReassignment"])
        else:
            step = next(step for step in document["steps"] if step["id"] == document["actionableStepId"])
        response = await post_step_action(
            view.client,
            step,
            STEP_ACTION_PATHS[action],
            personId=target_client.person_id,
            comment=view.client.person.name,
        )
        self._record_response(action, response)
        if action == "addSigner" and response.is_success and response.json()["steps"] != document["steps"]:
            self.signature_counts_by_document_id[document["id"]] += 1

    def _record_response(self, action, response):
        if response.is_success:
            self.action_counts[action] += 1
        else:
            assert response.json()["code"] in EXPECTED_ERROR_CODES, f"action={action} body={response.text}"
