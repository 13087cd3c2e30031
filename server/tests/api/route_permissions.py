"""The intended caller of every route. A new route fails the tests until it is listed here."""


def parse_routes(text):
    """Parse lines of the form `GET PUT /path` into (method, path) pairs."""
    lines = [line.split() for line in text.strip().splitlines()]
    return [(method, path) for *methods, path in lines for method in methods]


PUBLIC_ROUTES = parse_routes("""
    GET /agency
    GET /health
    POST /auth/request-code
    POST /auth/verify
    POST /access/readers/{reader_key}
""")

# These take the SMS gateway's secret or a door's reader key, and no person's token.
INTEGRATION_ROUTES = parse_routes("""
    POST /access/validate
    POST /sms/inbound
    POST /sms/status
""")

ANY_ADMIN_ROUTES = parse_routes("GET /people/deactivated")

OFFICE_ADMIN_ROUTES = parse_routes("""
    GET PATCH /agency/settings
    GET /audit-events
    POST /departments
    PUT /departments/order
    PATCH DELETE /departments/{department_id}
    PUT /departments/{department_id}/people/order
    GET /directory/export
    PUT /invitations/{invitation_id}/response
    POST /invitations/{invitation_id}/retry
    POST /invitations/{invitation_id}/unanswered-call
    GET /invitee-groups
    PUT DELETE /invitee-groups/{group_id}
    POST /meetings
    PUT DELETE /meetings/{meeting_id}
    POST /meetings/{meeting_id}/amend
    POST /meetings/{meeting_id}/amend/preview
    POST /meetings/{meeting_id}/cancel
    GET /meetings/{meeting_id}/cancel/preview
    POST /meetings/{meeting_id}/invitees
    POST /meetings/{meeting_id}/invitees/preview
    GET /meetings/{meeting_id}/preview
    POST /meetings/{meeting_id}/resend
    POST /meetings/{meeting_id}/send
    PUT /meetings/{meeting_id}/sms-body
    GET /meetings/{meeting_id}/tally
    GET /meetings/{meeting_id}/tally/export
    GET /meetings/{meeting_id}/tally/report
    POST /people
    POST /people/import
    POST /people/import/error-export
    POST /people/import/preview
    POST /people/import/preview-rows
    GET PATCH /people/{person_id}
    DELETE /people/{person_id}/auth-sessions
    POST /people/{person_id}/deactivate
    GET POST /people/{person_id}/handover
    POST /people/{person_id}/reactivate
    GET /sms/usage
""")

AFFAIRS_MANAGER_ROUTES = parse_routes("""
    GET /access/events
    GET /access/events/counts
    GET /access/events/export
    GET POST /doors
    PATCH /doors/{door_id}
    GET PATCH /doors/{door_id}/grants
    PUT /doors/{door_id}/grants/{person_id}
    POST /doors/{door_id}/rotate-key
    POST /drivers
    PATCH /drivers/{driver_id}
    GET /fleet
    GET /meal-counts
    GET /meal-counts/diners
    GET /meal-counts/export
    POST /menus
    POST /menus/copy-previous-week
    PATCH DELETE /menus/{menu_id}
    POST /vehicle-requests/{request_id}/approve
    GET /vehicle-requests/{request_id}/assignment-options
    POST /vehicle-requests/{request_id}/reassign
    POST /vehicle-requests/{request_id}/correct-readings
    POST /vehicle-requests/{request_id}/reject
    GET /vehicle-schedules
    GET /vehicle-usage
    GET /vehicle-usage/export
    POST /vehicles
    PATCH /vehicles/{vehicle_id}
""")

# Each feature's own tests show which records of these routes a colleague cannot see.
STAFF_ROUTES = parse_routes("""
    GET /access/pass
    GET /auth/sessions
    DELETE /auth/sessions/{auth_session_id}
    POST /auth/sign-out
    GET PUT DELETE /delegation
    GET /directory
    GET POST /documents
    POST /documents/access-check
    GET /documents/{document_id}
    PUT DELETE /documents/{document_id}/draft
    GET /documents/{document_id}/file
    POST /documents/{document_id}/forward
    POST /documents/{document_id}/remind
    GET /documents/{document_id}/slip
    POST /documents/{document_id}/withdraw
    GET /home
    GET /me
    GET /meetings
    GET /meetings/{meeting_id}
    GET /meetings/{meeting_id}/invitees
    PUT /meetings/{meeting_id}/response
    GET /menus
    PUT /menus/{menu_id}/booking
    GET /notifications
    POST /notifications/acknowledge
    POST /notifications/read
    GET /notifications/unread
    POST /notifications/{notification_id}/read
    GET /route-steps/pending
    POST /route-steps/{step_id}/add-signer
    POST /route-steps/{step_id}/approve
    POST /route-steps/{step_id}/dismiss
    POST /route-steps/{step_id}/read
    POST /route-steps/{step_id}/reassign
    POST /route-steps/{step_id}/return
    POST /route-steps/{step_id}/transfer
    GET POST /vehicle-requests
    GET /vehicle-requests/{request_id}
    POST /vehicle-requests/{request_id}/cancel
    POST /vehicle-requests/{request_id}/complete
""")
