from django.urls import path

from children import views

urlpatterns = [
    path("auth/pair", views.PairView.as_view()),
    path("children", views.ChildListView.as_view()),
    path("children/<uuid:member_id>/pairing-code", views.PairingCodeView.as_view()),
    path("children/<uuid:member_id>/devices", views.DeviceListView.as_view()),
    path("children/<uuid:member_id>/devices/<uuid:session_id>", views.DeviceDetailView.as_view()),
]
