from django.urls import path

from families import views

urlpatterns = [
    path("family", views.FamilyView.as_view()),
    path("family/join", views.FamilyJoinView.as_view()),
    path("family/invite-code", views.FamilyInviteCodeView.as_view()),
    path("family/owner", views.FamilyOwnerView.as_view()),
    path("family/leave", views.FamilyLeaveView.as_view()),
    path("members/<uuid:member_id>", views.MemberDetailView.as_view()),
    path("members/<uuid:member_id>/guardian", views.MemberGuardianView.as_view()),
]
