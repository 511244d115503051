<div class="rk-markdown-editor" data-preview-url="{% url 'markdown_preview' %}" data-upload-url="{% url 'markdown_images' %}">
  <div class="rk-stack">
    {% include "django/forms/widgets/textarea.html" %}
    <div class="rk-row">
      <button type="button" class="rk-button">Add picture</button>
      <span role="status" class="rk-muted"></span>
    </div>
  </div>
  <section class="rk-card rk-markdown" aria-label="Preview"></section>
</div>
