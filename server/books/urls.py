from django.urls import path

from books import views

urlpatterns = [
    path("books", views.BookListView.as_view()),
    path("books/<uuid:book_id>", views.BookDetailView.as_view()),
]
