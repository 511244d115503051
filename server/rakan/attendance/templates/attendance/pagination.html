{% load humanize %}
{% if employee_page.has_other_pages %}
  <nav class="rk-row rk-spread" aria-label="Pages">
    <span>People {{ employee_page.start_index|intcomma }} to {{ employee_page.end_index|intcomma }} of {{ employee_page.paginator.count|intcomma }}</span>
    <span class="rk-row">
      {% if employee_page.has_previous %}<a class="rk-button" href="{% querystring page=employee_page.previous_page_number %}">Previous</a>{% endif %}
      {% if employee_page.has_next %}<a class="rk-button" href="{% querystring page=employee_page.next_page_number %}">Next</a>{% endif %}
    </span>
  </nav>
{% endif %}
