"""A stateful property test of routing. The `seeded` Hypothesis profile makes it repeatable."""

import asyncio
from functools import partial

from hypothesis import HealthCheck, Phase, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from heshu.directory.models import Role
from heshu.documents.models import Document, DocumentState, RouteStep, StepAction, StepState
from heshu.documents.submission import RESUBMITTABLE_STATES
from tests.documents.helpers import list_tab
from tests.documents.routing_driver import RoutingDriver
from tests.helpers import get_home

STAFF_COUNT = 4
MAX_UNFINISHED_DOCUMENT_COUNT = 2
MIN_ACTIONS_BETWEEN_STAFF_CHANGES = 2
# These end a routing or are almost always allowed, so an equal weight would keep the routings short.
RARE_ACTIONS = ("forward", "remind", "return", "withdraw")
# Shrinking is off, because it would replay hundreds of HTTP sequences.
MACHINE_SETTINGS = settings(
    max_examples=5, stateful_step_count=20, phases=[Phase.generate], suppress_health_check=list(HealthCheck)
)

person_indexes = st.integers(0, STAFF_COUNT - 1)
index_pairs = st.lists(person_indexes, min_size=2, max_size=2, unique=True)
recipient_indexes = st.lists(person_indexes, min_size=1, max_size=3, unique=True)


class RoutingMachine(RuleBasedStateMachine):
    """Hypothesis is synchronous, so the machine runs in a thread and passes coroutines to `run_coroutine`."""

    def __init__(self, run_coroutine, driver, fetch_rows):
        super().__init__()
        self.run_coroutine = run_coroutine
        self.driver = driver
        self.fetch_rows = fetch_rows
        self.steps_by_document = {}
        self.decisions_by_step_id = {}
        self.actions_since_staff_change = 0

    def get_clients(self, indexes):
        return [self.driver.staff_clients[index] for index in indexes]

    def apply_change(self, coroutine):
        self.run_coroutine(coroutine)
        # Rows are read directly, because no active person may be able to open a document.
        steps = sorted(self.run_coroutine(self.fetch_rows(RouteStep)), key=lambda step: step.order)
        self.steps_by_document = {
            document: [step for step in steps if step.document_id == document.id]
            for document in self.run_coroutine(self.fetch_rows(Document))
        }

    def get_unfinished_document_ids(self):
        """Return the ids of the documents with an unresolved step or a possible resubmission, oldest first."""
        resubmitted_ids = {document.previous_document_id for document in self.steps_by_document}
        return [
            document.id
            for document in sorted(self.steps_by_document, key=lambda document: document.created_at)
            if any(step.is_unresolved for step in self.steps_by_document[document])
            or (document.state in RESUBMITTABLE_STATES and document.id not in resubmitted_ids)
        ]

    def get_unresolved_sign_steps(self):
        """Return the unresolved sign steps of each sign routing in progress."""
        return [
            [step for step in steps if step.action is StepAction.SIGN and step.is_unresolved]
            for document, steps in self.steps_by_document.items()
            if document.mode is StepAction.SIGN and document.state is DocumentState.ROUTING
        ]

    @initialize(indexes=recipient_indexes, random=st.randoms(use_true_random=True))
    def send_first_document(self, indexes, random):
        self.random = random
        self.apply_change(
            self.driver.send_document(self.driver.staff_clients[-1], self.get_clients(indexes), mode="sign")
        )

    @precondition(lambda self: len(self.get_unfinished_document_ids()) < MAX_UNFINISHED_DOCUMENT_COUNT)
    @rule(sender_index=person_indexes, indexes=recipient_indexes, kind=st.sampled_from(["sign", "read", "draft"]))
    def create_document(self, sender_index, indexes, kind):
        clients = self.driver.staff_clients[sender_index], self.get_clients(indexes)
        if kind == "draft":
            self.apply_change(self.driver.save_draft(*clients))
        else:
            self.apply_change(self.driver.send_document(*clients, mode=kind))

    @precondition(lambda self: self.get_unfinished_document_ids())
    @rule()
    def take_allowed_action(self):
        self.actions_since_staff_change += 1
        document_id = self.random.choice(self.get_unfinished_document_ids())
        actions = self.run_coroutine(self.driver.list_allowed_actions(document_id))
        if actions:
            [action] = self.random.choices(actions, [1 if action.name in RARE_ACTIONS else 8 for action in actions])
            self.apply_change(self.driver.take_action(action, self.random.choice(self.driver.staff_clients)))

    @precondition(lambda self: self.actions_since_staff_change >= MIN_ACTIONS_BETWEEN_STAFF_CHANGES)
    @rule(indexes=index_pairs, change=st.sampled_from(["delegate", "deactivate", "handover", "late handover"]))
    def change_staff(self, indexes, change):
        self.actions_since_staff_change = 0
        client, other_client = self.get_clients(indexes)
        match change:
            case "delegate":
                self.apply_change(self.driver.set_delegation(client, other_client))
            case "deactivate":
                self.apply_change(self.driver.deactivate_person(client))
            case "handover":
                self.apply_change(self.driver.hand_over_post(client, other_client))
            case "late handover":
                self.apply_change(self.driver.deactivate_person(client, successor_client=other_client))

    @invariant()
    def check_exactly_one_step_is_next(self):
        for next_step, *later_steps in self.get_unresolved_sign_steps():
            assert next_step.state is StepState.PENDING or next_step.needs_reassignment
            assert all(step.state is not StepState.PENDING for step in later_steps)

    @invariant()
    def check_an_active_person_can_act(self):
        for next_step, *_ in self.get_unresolved_sign_steps():
            action_name = "reassign" if next_step.needs_reassignment else "approve"
            assert self.run_coroutine(self.driver.can_anyone_act(next_step, action_name))

    @invariant()
    def check_completed_documents_have_every_signature(self):
        for document, steps in self.steps_by_document.items():
            if document.state is DocumentState.COMPLETED:
                approval_count = sum(step.state is StepState.APPROVED for step in steps)
                assert approval_count == self.driver.signature_counts_by_document_id[str(document.id)]

    @invariant()
    def check_decisions_never_change(self):
        decisions_by_step_id = {
            step.id: (step.person_id, step.state, step.comment, step.acted_at, step.actor_id, step.actor)
            for steps in self.steps_by_document.values()
            for step in steps
            if step.acted_at
        }
        assert self.decisions_by_step_id.items() <= decisions_by_step_id.items()
        self.decisions_by_step_id = decisions_by_step_id

    @invariant()
    def check_home_counts_equal_the_inbox(self):
        for client in self.driver.get_active_clients():
            home = self.run_coroutine(get_home(client))
            assert home["pendingSignCount"] == len(self.run_coroutine(list_tab(client, "toSign")))


async def test_routing_invariants_hold_for_random_actions(reset_state, create_department, create_client, fetch_rows):
    loop = asyncio.get_running_loop()

    def run_coroutine(coroutine):
        return asyncio.run_coroutine_threadsafe(coroutine, loop).result()

    async def create_driver():
        await reset_state()
        create_member = partial(create_client, department_id=(await create_department("综合科")).id)
        staff_clients = [await create_member() for _ in range(STAFF_COUNT)]
        return RoutingDriver(create_member, await create_member(roles=[Role.OFFICE_ADMIN]), staff_clients)

    await asyncio.to_thread(
        run_state_machine_as_test,
        lambda: RoutingMachine(run_coroutine, run_coroutine(create_driver()), fetch_rows),
        settings=MACHINE_SETTINGS,
    )
