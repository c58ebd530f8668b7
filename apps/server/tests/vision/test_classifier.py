import shutil

import pytest
from PIL import Image

from cranny.vision.backbone import BACKBONE_NAME, Backbone
from cranny.vision.classifier import load_photo_classifier
from tests.api_client import encode_image

IMAGENET_COCKROACH_CLASS = 314


def test_missing_backbone_makes_photos_unavailable(tmp_path):
    evidence = load_photo_classifier(tmp_path).classify_photos([encode_image()])

    assert (evidence.status, evidence.likelihoods) == ("unavailable", None)


def test_damaged_backbone_makes_photos_unavailable(model_directory, tmp_path):
    copy = tmp_path / BACKBONE_NAME
    shutil.copytree(model_directory / BACKBONE_NAME, copy, copy_function=shutil.copyfile)
    (copy / "conv0_w.npy").write_bytes(b"damaged")

    assert load_photo_classifier(tmp_path).classify_photos([encode_image()]).status == "unavailable"


def test_backbone_reproduces_the_imagenet_class(model_directory, photo_directory):
    backbone = Backbone(model_directory)
    image = Image.open(photo_directory / "display" / "blattella_germanica.jpg").resize((288, 288))

    embedding = backbone.compute_feature_maps(image)[-1].mean(axis=(0, 1))

    assert backbone.compute_imagenet_logits(embedding).argmax() == IMAGENET_COCKROACH_CLASS


@pytest.mark.parametrize("size", [(1600, 1200), (1, 1), (1600, 1), (3, 1600)])
def test_plain_image_of_any_shape_shows_no_animal(classifier, size):
    assert classifier.classify_photos([encode_image(size)]).status == "no_animal"


def test_repeated_photo_counts_once(classifier, photo_directory):
    photo = (photo_directory / "display" / "ixodes_ricinus.jpg").read_bytes()

    assert classifier.classify_photos([photo] * 3) == classifier.classify_photos([photo])
