from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field

from heshu.core.pagination import Page
from heshu.core.schemas import ApiModel, InputDate, InputInstant
from heshu.directory.schemas import PersonSummary
from heshu.documents.models import (
    DocumentState,
    FileType,
    PersonSnapshot,
    SkipReason,
    StepAction,
    StepOrigin,
    StepState,
    Urgency,
)

MAX_RECIPIENT_COUNT = 500
MAX_FILE_NAME_LENGTH = 255

Comment = Annotated[str, Field(max_length=500)]


class InboxTab(StrEnum):
    TO_READ = "toRead"
    TO_SIGN = "toSign"
    SENT = "sent"
    DONE = "done"


class DocumentAction(StrEnum):
    MARK_READ = "markRead"
    APPROVE = "approve"
    RETURN = "return"
    TRANSFER = "transfer"
    ADD_SIGNER = "addSigner"
    FORWARD = "forward"
    REASSIGN = "reassign"
    REMIND = "remind"
    WITHDRAW = "withdraw"
    RESUBMIT = "resubmit"
    EDIT_DRAFT = "editDraft"
    EXPORT_SLIP = "exportSlip"


class DocumentDraft(ApiModel):
    title: str = Field(min_length=1, max_length=120)
    reference_number: str = Field(default="", max_length=40)
    mode: StepAction
    urgency: Urgency = Urgency.NORMAL
    due_at: InputInstant | None = None
    recipient_ids: list[UUID] = Field(default=[], max_length=MAX_RECIPIENT_COUNT)
    file: UploadFile | None = Field(default=None, description="A PDF, JPEG or PNG of at most 20 MB.")
    file_name: str | None = Field(
        default=None,
        max_length=MAX_FILE_NAME_LENGTH,
        description="Overrides the name of `file`, which some clients percent-encode.",
    )
    file_source_id: UUID | None = Field(
        default=None, description="Without `file`: the caller's draft or earlier document whose file is kept."
    )
    previous_document_id: UUID | None = Field(
        default=None, description="The returned or withdrawn document that this one resubmits."
    )


class DocumentCreate(DocumentDraft):
    """Requires `file` or `fileSourceId`. The `id` of a draft sends that draft with these fields."""

    id: UUID | None = None
    recipient_ids: list[UUID] = Field(min_length=1, max_length=MAX_RECIPIENT_COUNT)


class DocumentForward(ApiModel):
    person_ids: list[UUID] = Field(min_length=1, max_length=MAX_RECIPIENT_COUNT)


class DocumentIds(ApiModel):
    document_ids: list[UUID] = Field(max_length=1000)


class StepDecision(ApiModel):
    comment: Comment | None = None


class StepReturn(ApiModel):
    comment: Comment = Field(min_length=1)


class StepAssignment(ApiModel):
    person_id: UUID


class DelegationUpdate(ApiModel):
    delegate_id: UUID
    start_date: InputDate
    end_date: InputDate


class DelegationResponse(ApiModel):
    delegate: PersonSummary
    start_date: date
    end_date: date


class DelegationStatus(ApiModel):
    delegation: DelegationResponse | None = Field(description="The caller's current or upcoming delegation.")


class RouteStepResponse(ApiModel):
    id: UUID
    document_id: UUID
    person_id: UUID
    assignee: PersonSnapshot = Field(description="The person of `personId`, as they were at `actedAt` or are now.")
    order: int
    action: StepAction
    state: StepState
    is_required: bool
    origin: StepOrigin
    added_by_name: str
    skip_reason: SkipReason | None
    needs_reassignment: bool
    comment: str | None
    acted_at: datetime | None
    actor_id: UUID | None = Field(description="Differs from `personId` when a delegate acted.")
    actor: PersonSnapshot | None


class DocumentResponse(ApiModel):
    """The file fields are null when there is no file that the caller may open."""

    id: UUID
    title: str
    reference_number: str
    urgency: Urgency
    due_at: datetime | None
    mode: StepAction
    state: DocumentState
    sender_id: UUID
    author_name: str
    author_department_name: str
    created_at: datetime
    step_count: int
    completed_step_count: int
    needs_reassignment: bool
    file_url: str | None = None
    file_type: FileType | None = None
    size_bytes: int | None = None
    purged_at: datetime | None = None


class DocumentPage(Page[DocumentResponse]):
    pass


class DocumentDetail(DocumentResponse):
    author_id: UUID = Field(description="The original sender. Differs from `senderId` after a handover.")
    author_title: str
    sender_name: str
    file_name: str | None
    steps: list[RouteStepResponse]
    allowed_actions: list[DocumentAction]
    actionable_step_id: UUID | None = Field(description="The pending step on which the caller can act.")
    reminded_at: datetime | None
    previous_document_id: UUID | None = Field(description="What this resubmits, if the caller may open it.")
    next_document_id: UUID | None = Field(description="The resubmission, if the caller may open it.")


class PendingStepResponse(ApiModel):
    step_id: UUID
    document_id: UUID
    due_at: datetime | None
    file_url: str
    file_type: FileType
    size_bytes: int
