from django.urls import path

from reviews import views

urlpatterns = [
    path("books/<uuid:book_id>/review", views.ReviewView.as_view()),
    path("excerpts", views.ExcerptListView.as_view()),
    path("excerpts/<uuid:excerpt_id>", views.ExcerptDetailView.as_view()),
    path("shares/<str:share_id>", views.ShareDetailView.as_view()),
    path("public/<str:share_id>", views.PublicShareView.as_view()),
]
