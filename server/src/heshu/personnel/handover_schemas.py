from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from heshu.access.schemas import TransferableGrant
from heshu.core.phone import Phone
from heshu.core.schemas import ApiModel
from heshu.directory.schemas import PersonName, PersonResponse
from heshu.documents.staff_changes import TransferableDocument
from heshu.meetings.staff_changes import TransferableInvitation


class HandoverRequest(ApiModel):
    successor_id: UUID | None = Field(None, description="An existing successor.")
    successor_name: PersonName | None = Field(None, description="A new successor, who always gets the position.")
    successor_phone: Phone | None = Field(None, description="A new successor's own number, without `transferPhone`.")
    transfer_phone: bool = Field(description="Also deactivates the predecessor, who is left without a number.")
    transfer_position: bool = Field(False, description="Department, rank, title, landline, duties and leader flag.")
    transfer_roles: bool = False
    transfer_grants: bool = False

    @model_validator(mode="after")
    def check_successor_fields(self) -> Self:
        if (self.successor_id is None) == (self.successor_name is None):
            raise ValueError("exactly one of successorId and successorName is required")
        if self.successor_phone and (self.successor_id or self.transfer_phone):
            raise ValueError("successorPhone cannot be combined with successorId or transferPhone=true")
        return self


class HandoverPreview(ApiModel):
    predecessor: PersonResponse
    documents: list[TransferableDocument]
    invitations: list[TransferableInvitation]
    grants: list[TransferableGrant]
