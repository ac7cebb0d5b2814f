from django.urls import path

from words import views

urlpatterns = [
    path("words", views.WordView.as_view()),
    path("word-reviews", views.WordReviewListView.as_view()),
]
