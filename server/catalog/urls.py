from django.urls import path

from catalog import views

urlpatterns = [
    path("catalog/search", views.CatalogSearchView.as_view()),
    path("catalog/isbn/<str:isbn>", views.CatalogISBNView.as_view()),
]
