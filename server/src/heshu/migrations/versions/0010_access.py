"""Create the tables of `access`."""

import sqlalchemy as sa
from alembic import op

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.create_table(
        "doors",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("reader_key_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_heartbeat_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_doors")),
        sa.UniqueConstraint("name", name=op.f("uq_doors_name")),
        sa.UniqueConstraint("reader_key_hash", name=op.f("uq_doors_reader_key_hash")),
    )
    op.create_table(
        "access_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("person_id", sa.Uuid(), nullable=True),
        sa.Column("door_id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "result", sa.Enum("allowed", "denied", name="accessresult", native_enum=False, length=40), nullable=False
        ),
        sa.Column(
            "reason",
            sa.Enum(
                "malformed_token",
                "invalid_signature",
                "expired",
                "person_inactive",
                "device_signed_out",
                "no_grant",
                name="denialreason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("last_scanned_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("(result = 'allowed') = (reason IS NULL)", name=op.f("ck_access_events_denial_has_reason")),
        sa.ForeignKeyConstraint(["door_id"], ["doors.id"], name=op.f("fk_access_events_door_id")),
        sa.ForeignKeyConstraint(["person_id"], ["people.id"], name=op.f("fk_access_events_person_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_access_events")),
    )
    op.create_index(op.f("ix_access_events_at_id"), "access_events", ["at", "id"], unique=False)
    op.create_index(op.f("ix_access_events_door_id_at_id"), "access_events", ["door_id", "at", "id"], unique=False)
    op.create_index(op.f("ix_access_events_person_id_at_id"), "access_events", ["person_id", "at", "id"], unique=False)
    op.create_index(op.f("ix_access_events_result_at_id"), "access_events", ["result", "at", "id"], unique=False)
    op.create_index(op.f("ix_access_events_token_hash"), "access_events", ["token_hash"], unique=False)
    op.create_table(
        "access_grants",
        sa.Column("person_id", sa.Uuid(), nullable=False),
        sa.Column("door_id", sa.Uuid(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("is_revoked_by_deactivation", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["door_id"], ["doors.id"], name=op.f("fk_access_grants_door_id")),
        sa.ForeignKeyConstraint(["person_id"], ["people.id"], name=op.f("fk_access_grants_person_id")),
        sa.PrimaryKeyConstraint("person_id", "door_id", name=op.f("pk_access_grants")),
    )
    op.create_index(op.f("ix_access_grants_door_id"), "access_grants", ["door_id"], unique=False)
