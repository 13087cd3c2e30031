from fastapi import APIRouter

router = APIRouter(tags=["sms_webhooks"])
