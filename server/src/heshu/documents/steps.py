"""Edits to the step list of a locked document. The caller then runs `advance_routing`."""

from uuid import UUID

from heshu.core.errors import InvalidInputError
from heshu.directory.models import Person
from heshu.documents.errors import DocumentErrorCode
from heshu.documents.models import (
    OPEN_STEP_STATES,
    Document,
    RouteStep,
    SkipReason,
    StepAction,
    StepOrigin,
    StepState,
)

# Skipped steps are not counted, so replacing a step never exceeds a limit.
MAX_STEP_COUNTS = {StepAction.SIGN: 50, StepAction.READ: 1000}


def create_step(
    person: Person, *, action: StepAction, origin: StepOrigin, added_by: Person, is_required: bool = True
) -> RouteStep:
    return RouteStep(
        person=person,
        person_id=person.id,
        action=action,
        state=StepState.WAITING,
        is_required=is_required,
        origin=origin,
        added_by_id=added_by.id,
        added_by_name=added_by.name,
    )


def insert_step_after(
    document: Document, step: RouteStep, *, person: Person, origin: StepOrigin, added_by: Person
) -> None:
    """Give `person` the same kind of task as `step`. It supersedes their unread forwarded copy."""
    for own_step in document.steps:
        if own_step.person_id == person.id and own_step.state in OPEN_STEP_STATES:
            skip_step(own_step, SkipReason.SUPERSEDED)
    new_step = create_step(person, action=step.action, origin=origin, added_by=added_by, is_required=step.is_required)
    document.steps.insert(document.steps.index(step) + 1, new_step)


def skip_step(step: RouteStep, reason: SkipReason, *, needs_reassignment: bool = False) -> None:
    step.state = StepState.SKIPPED
    step.skip_reason = reason
    step.needs_reassignment = needs_reassignment


def cancel_unresolved_steps(steps: list[RouteStep]) -> None:
    for step in steps:
        if step.is_unresolved:
            skip_step(step, SkipReason.CANCELLATION)


def get_required_steps(document: Document) -> list[RouteStep]:
    """Return the steps that completion requires, without those that were replaced or dismissed."""
    return [
        step
        for step in document.steps
        if step.is_required and (step.state is not StepState.SKIPPED or step.needs_reassignment)
    ]


def get_pending_steps(document: Document) -> list[RouteStep]:
    return [step for step in document.steps if step.state is StepState.PENDING]


def has_task(document: Document, person_id: UUID, action: StepAction) -> bool:
    """Return whether a new `action` step for the person would be a duplicate. Signing includes reading."""
    return any(
        step.person_id == person_id and step.state is not StepState.SKIPPED and step.action in (action, StepAction.SIGN)
        for step in document.steps
    )


def check_step_count(document: Document, action: StepAction) -> None:
    step_count = sum(step.action is action and step.state is not StepState.SKIPPED for step in document.steps)
    limit = MAX_STEP_COUNTS[action]
    if step_count > limit:
        raise InvalidInputError(
            DocumentErrorCode.TOO_MANY_RECIPIENTS,
            f"step_count={step_count} exceeds limit={limit} for action={action}",
            {"limit": limit},
        )
