"""Create the tables of `sms`."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "cmpp_parts",
        sa.Column("message_id", sa.Text(), nullable=False),
        sa.Column("provider_id", sa.Text(), nullable=True),
        sa.Column("report_state", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("message_id", name=op.f("pk_cmpp_parts")),
    )
    op.create_index(op.f("ix_cmpp_parts_provider_id"), "cmpp_parts", ["provider_id"], unique=False)
    op.create_table(
        "pending_sms_reports",
        sa.Column("provider_id", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("queued", "sent", "delivered", "failed", name="smsstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "failure_reason",
            sa.Enum(
                "rejected",
                "undelivered",
                "expired",
                "outcome_unknown",
                name="smsfailurereason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("failure_code", sa.Text(), nullable=True),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("provider_id", name=op.f("pk_pending_sms_reports")),
    )
    op.create_table(
        "sms_logs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "sign_in_code",
                "meeting_notice",
                "meeting_change",
                "meeting_cancellation",
                "task_reminder",
                "phone_change",
                "test",
                name="smskind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=True),
        sa.Column("person_id", sa.Uuid(), nullable=True),
        sa.Column("meeting_id", sa.Uuid(), nullable=True),
        sa.Column("invitation_id", sa.Uuid(), nullable=True),
        sa.Column("segments", sa.Integer(), nullable=False),
        sa.Column("unit_price", sa.Numeric(precision=6, scale=4), nullable=False),
        sa.Column(
            "status",
            sa.Enum("queued", "sent", "delivered", "failed", name="smsstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "failure_reason",
            sa.Enum(
                "rejected",
                "undelivered",
                "expired",
                "outcome_unknown",
                name="smsfailurereason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("failure_code", sa.Text(), nullable=True),
        sa.Column("provider_id", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "database_id",
            sa.Text(),
            server_default=sa.text("(pg_control_system()).system_identifier || '/' || 'sms_logs'::regclass::oid"),
            nullable=False,
        ),
        sa.Column("claimed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deferred_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sms_logs")),
    )
    op.create_index(op.f("ix_sms_logs_invitation_id"), "sms_logs", ["invitation_id"], unique=False)
    op.create_index(op.f("ix_sms_logs_meeting_id"), "sms_logs", ["meeting_id"], unique=False)
    op.create_index(op.f("ix_sms_logs_phone_sent_at"), "sms_logs", ["phone", "sent_at"], unique=False)
    op.create_index(op.f("ix_sms_logs_provider_id"), "sms_logs", ["provider_id"], unique=False)
    op.create_index(
        "ix_sms_logs_queued", "sms_logs", ["created_at"], unique=False, postgresql_where="status = 'queued'"
    )
    op.create_index(
        op.f("ix_sms_logs_sent_at"),
        "sms_logs",
        ["sent_at"],
        unique=False,
        postgresql_include=["segments", "unit_price"],
    )
    op.create_index(
        "ix_sms_logs_unaccepted", "sms_logs", ["claimed_at"], unique=False, postgresql_where="sent_at IS NULL"
    )
    op.create_table(
        "worker_heartbeats",
        sa.Column("lock_name", sa.Text(), nullable=False),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("lock_name", name=op.f("pk_worker_heartbeats")),
    )
