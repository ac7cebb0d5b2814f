from django.urls import path

from accounts import account_views, views

urlpatterns = [
    path("auth/signup", views.SignUpView.as_view()),
    path("auth/signin", views.SignInView.as_view()),
    path("auth/refresh", views.RefreshView.as_view()),
    path("auth/signout", views.SignOutView.as_view()),
    path("auth/recovery", views.RecoveryView.as_view()),
    path("auth/recovery/confirm", views.RecoveryConfirmView.as_view()),
    path("account", account_views.AccountView.as_view()),
    path("account/sessions", account_views.SessionListView.as_view()),
    path("account/sessions/<uuid:session_id>", account_views.SessionDetailView.as_view()),
    path("account/password", account_views.PasswordView.as_view()),
    path("account/deletion-summary", account_views.DeletionSummaryView.as_view()),
    path("account/deletion", account_views.DeletionView.as_view()),
]
