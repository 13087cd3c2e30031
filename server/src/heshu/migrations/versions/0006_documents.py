"""Create the tables of `documents`."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "document_files",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("media_type", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("sha256", sa.Text(), nullable=False),
        sa.Column("purged_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_document_files")),
    )
    op.create_table(
        "delegations",
        sa.Column("person_id", sa.Uuid(), nullable=False),
        sa.Column("delegate_id", sa.Uuid(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.CheckConstraint("person_id <> delegate_id", name=op.f("ck_delegations_distinct_people")),
        sa.CheckConstraint("start_date <= end_date", name=op.f("ck_delegations_date_order")),
        sa.ForeignKeyConstraint(["delegate_id"], ["people.id"], name=op.f("fk_delegations_delegate_id")),
        sa.ForeignKeyConstraint(["person_id"], ["people.id"], name=op.f("fk_delegations_person_id")),
        sa.PrimaryKeyConstraint("person_id", name=op.f("pk_delegations")),
    )
    op.create_index(op.f("ix_delegations_delegate_id"), "delegations", ["delegate_id"], unique=False)
    op.create_table(
        "documents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("reference_number", sa.Text(), nullable=False),
        sa.Column("urgency", sa.Enum("normal", "urgent", name="urgency", native_enum=False, length=40), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("mode", sa.Enum("read", "sign", name="stepaction", native_enum=False, length=40), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "draft",
                "routing",
                "completed",
                "returned",
                "withdrawn",
                name="documentstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("file_id", sa.Uuid(), nullable=True),
        sa.Column("previous_document_id", sa.Uuid(), nullable=True),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("author_name", sa.Text(), nullable=False),
        sa.Column("author_title", sa.Text(), nullable=False),
        sa.Column("author_department_name", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reminded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("step_count", sa.Integer(), nullable=False),
        sa.Column("completed_step_count", sa.Integer(), nullable=False),
        sa.Column("needs_reassignment", sa.Boolean(), nullable=False),
        sa.CheckConstraint("file_id IS NOT NULL OR state = 'draft'", name=op.f("ck_documents_sent_requires_file")),
        sa.ForeignKeyConstraint(["author_id"], ["people.id"], name=op.f("fk_documents_author_id")),
        sa.ForeignKeyConstraint(["file_id"], ["document_files.id"], name=op.f("fk_documents_file_id")),
        sa.ForeignKeyConstraint(
            ["previous_document_id"], ["documents.id"], name=op.f("fk_documents_previous_document_id")
        ),
        sa.ForeignKeyConstraint(["sender_id"], ["people.id"], name=op.f("fk_documents_sender_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_documents")),
        sa.UniqueConstraint("previous_document_id", name=op.f("uq_documents_previous_document_id")),
    )
    op.create_index(op.f("ix_documents_file_id"), "documents", ["file_id"], unique=False)
    op.create_index(
        op.f("ix_documents_sender_id"),
        "documents",
        ["sender_id"],
        unique=False,
        postgresql_where=sa.text("needs_reassignment"),
    )
    op.create_index(
        op.f("ix_documents_sender_id_created_at_id"),
        "documents",
        ["sender_id", "created_at", "id"],
        postgresql_include=["search_text"],
    )
    op.create_table(
        "done_entries",
        sa.Column("person_id", sa.Uuid(), nullable=False),
        sa.Column("document_id", sa.Uuid(), nullable=False),
        sa.Column("acted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["document_id"], ["documents.id"], name=op.f("fk_done_entries_document_id")),
        sa.ForeignKeyConstraint(["person_id"], ["people.id"], name=op.f("fk_done_entries_person_id")),
        sa.PrimaryKeyConstraint("person_id", "document_id", name=op.f("pk_done_entries")),
    )
    op.create_index(
        op.f("ix_done_entries_person_id_acted_at_document_id"),
        "done_entries",
        ["person_id", "acted_at", "document_id"],
        postgresql_include=["search_text"],
    )
    op.create_table(
        "route_steps",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("document_id", sa.Uuid(), nullable=False),
        sa.Column("person_id", sa.Uuid(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("action", sa.Enum("read", "sign", name="stepaction", native_enum=False, length=40), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "waiting",
                "pending",
                "read",
                "approved",
                "returned",
                "skipped",
                name="stepstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("is_required", sa.Boolean(), nullable=False),
        sa.Column("grants_access", sa.Boolean(), nullable=False),
        sa.Column(
            "origin",
            sa.Enum(
                "submission",
                "forward",
                "transfer",
                "addition",
                "reassignment",
                "handover",
                name="steporigin",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("added_by_id", sa.Uuid(), nullable=False),
        sa.Column("added_by_name", sa.Text(), nullable=False),
        sa.Column(
            "skip_reason",
            sa.Enum(
                "deactivation",
                "transfer",
                "handover",
                "dismissal",
                "superseded",
                "cancellation",
                name="skipreason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("needs_reassignment", sa.Boolean(), nullable=False),
        sa.Column("comment", sa.Text(), nullable=True),
        sa.Column("acted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("actor_name", sa.Text(), nullable=True),
        sa.Column("actor_title", sa.Text(), nullable=True),
        sa.Column("actor_department_name", sa.Text(), nullable=True),
        sa.Column("person_name", sa.Text(), nullable=True),
        sa.Column("person_title", sa.Text(), nullable=True),
        sa.Column("person_department_name", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["actor_id"], ["people.id"], name=op.f("fk_route_steps_actor_id")),
        sa.ForeignKeyConstraint(["added_by_id"], ["people.id"], name=op.f("fk_route_steps_added_by_id")),
        sa.ForeignKeyConstraint(["document_id"], ["documents.id"], name=op.f("fk_route_steps_document_id")),
        sa.ForeignKeyConstraint(["person_id"], ["people.id"], name=op.f("fk_route_steps_person_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_route_steps")),
    )
    op.create_index(op.f("ix_route_steps_document_id_order"), "route_steps", ["document_id", "order"], unique=False)
    op.create_index(
        op.f("ix_route_steps_document_id_person_id"),
        "route_steps",
        ["document_id", "person_id"],
        unique=True,
        postgresql_where=sa.text("state IN ('waiting', 'pending')"),
    )
    op.create_index(op.f("ix_route_steps_person_id_state"), "route_steps", ["person_id", "state"], unique=False)
