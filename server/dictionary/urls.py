from django.urls import path

from dictionary import views

urlpatterns = [
    path("dictionary/lookup", views.DictionaryLookupView.as_view()),
    path("files/<uuid:file_id>/dictionary", views.FileDictionaryView.as_view()),
]
