"""Create the tables of `notifications`."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("person_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "document_to_sign",
                "document_to_read",
                "document_to_reassign",
                "document_reminder",
                "document_returned",
                "document_completed",
                "meeting_sent",
                "meeting_changed",
                "meeting_cancelled",
                "vehicle_requested",
                "vehicle_approved",
                "vehicle_rejected",
                "vehicle_changed",
                "vehicle_cancelled",
                "driver_assigned",
                "driver_unassigned",
                "meal_cancelled",
                name="notificationkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("subject_title", sa.Text(), nullable=False),
        sa.Column("is_urgent", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("fallback_checked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "database_id",
            sa.Text(),
            server_default=sa.text("(pg_control_system()).system_identifier || '/' || 'sms_logs'::regclass::oid"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["person_id"], ["people.id"], name=op.f("fk_notifications_person_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        "ix_notifications_awaiting_fallback",
        "notifications",
        ["created_at"],
        unique=False,
        postgresql_where="fetched_at IS NULL AND read_at IS NULL AND fallback_checked_at IS NULL",
    )
    op.create_index(
        op.f("ix_notifications_person_id_created_at_id"),
        "notifications",
        ["person_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notifications_subject_id_person_id"), "notifications", ["subject_id", "person_id"], unique=False
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["person_id", "created_at"],
        unique=False,
        postgresql_where="read_at IS NULL",
    )
