from fastapi import APIRouter

router = APIRouter(tags=["vehicle_requests"])
