from fastapi import APIRouter

router = APIRouter(tags=["route_steps"])
