from django.urls import path

from reading import views

urlpatterns = [
    path("books/<uuid:book_id>/state", views.ReadingStateView.as_view()),
    path("books/<uuid:book_id>/position", views.PositionView.as_view()),
    path("logs", views.LogListView.as_view()),
    path("logs/<uuid:log_id>", views.LogDetailView.as_view()),
]
