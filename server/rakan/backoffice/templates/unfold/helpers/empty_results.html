{% load admin_urls %}
<div class="rk-card rk-empty">
  <span class="material-symbols-outlined" aria-hidden="true">inbox</span>
  {% if cl.has_active_filters or cl.query %}
    <h2>No {{ cl.opts.verbose_name_plural }} match</h2>
    <a href="?" class="rk-button">Clear the search and filters</a>
  {% else %}
    <h2>No {{ cl.opts.verbose_name_plural }} yet</h2>
    {% if has_add_permission %}
      <a href="{% url cl.opts|admin_urlname:'add' %}" class="rk-button rk-button-primary">Add {{ cl.opts.verbose_name }}</a>
    {% endif %}
  {% endif %}
</div>
